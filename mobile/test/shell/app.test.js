import { phone } from "../support/phone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { findButton, renderApp, tap } from "../support/renderApp";

const card = (id, name, ...addresses) => ({ id, name, emails: addresses.map((email) => ({ email })) });
const shownPeople = () =>
  screen.queryAllByTestId("person-row").map((row) => row.props.accessibilityLabel.split(",")[0]);

const leaveAndReturn = async (whileAway) => {
  await act(async () => phone.setAppState("background"));
  whileAway();
  await act(async () => phone.setAppState("active"));
};

test("the password and token go to this device's keychain and nowhere else", async () => {
  const { password } = await renderApp();

  const items = [...phone.keychain.values()];
  expect(items.map(({ keychainAccessible }) => keychainAccessible)).toEqual([
    "this device only",
    "this device only",
  ]);
  expect(items.map(({ value }) => value)).toContain(password);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain("syncIntervalMin");
  expect(items.filter(({ value }) => stored.includes(value))).toEqual([]);
  expect(phone.isSplashShown).toBe(false);
});

test("contacts join a person's addresses, and part them when changed or withdrawn", async () => {
  phone.contacts = [
    card("1", "Walking pair", "Priya@Nair.test", "clara@nunez.test"),
    { id: "2", name: "No mail" },
  ];
  await renderApp();

  await tap("Address book");
  await waitFor(() => expect(shownPeople()).toEqual(["Walking pair"]));

  await leaveAndReturn(() => (phone.contacts = [card("1", "Clara N.", "clara@nunez.test")]));
  await waitFor(() => expect(shownPeople()).toEqual(["Clara N."]));

  await leaveAndReturn(() => (phone.contactsStatus = "denied"));
  await waitFor(() => expect(shownPeople()).toEqual(expect.arrayContaining(["Priya Nair", "Clara Núñez"])));
  expect(await findButton("Address book")).toBeDisabled();
  expect(screen.getByText("Allow contacts in Settings")).toBeOnTheScreen();
});

test("the switch in Settings stops the use of contacts, and leads to the system when they are refused", async () => {
  phone.contactsStatus = "granted";
  phone.contacts = [card("1", "Clara N.", "clara@nunez.test")];
  await renderApp();
  await findButton(/^Clara N\.,/);

  await tap("Accounts & Settings");
  await userEvent.press(await screen.findByRole("switch", { name: "Read contacts", checked: true }));
  await tap("Back");
  await findButton(/^Clara Núñez,/);

  phone.contactsStatus = "denied";
  await tap("Accounts & Settings");
  await userEvent.press(await screen.findByRole("switch", { name: "Read contacts", checked: false }));
  await tap("Open settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test("a screen reader has the swipe actions, offline too", async () => {
  await renderApp();
  await act(async () => phone.setConnected(false));
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  const row = await findButton(/^Ada Lind, 2 unread/);
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
    "Mark read",
    "Star",
    "Archive",
    "Delete",
  ]);
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "read" } });
  await findButton(/^Ada Lind, Thursday works/);

  await act(async () => phone.setConnected(true));
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test("pulling down and returning to the app each sync", async () => {
  await renderApp();
  await tap("Accounts & Settings");
  await screen.findByText("Up to date");
  await tap("Back");
  const requests = jest.spyOn(globalThis, "fetch");
  const syncs = () => requests.mock.calls.filter(([url]) => url.endsWith("/folders")).length;

  await act(() => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
  const afterPull = syncs();
  expect(afterPull).toBeGreaterThan(0);

  await leaveAndReturn(() => {});
  await waitFor(() => expect(syncs()).toBeGreaterThan(afterPull));
  requests.mockRestore();
});
