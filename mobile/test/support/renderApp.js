import "./phone";
import { configure, render, screen, userEvent } from "@testing-library/react-native";
import { fork } from "node:child_process";
import { once } from "node:events";
import App from "../../App";

configure({ asyncUtilTimeout: 20_000 });

let backend;

// A new backend for each test, so that the sample mailbox is as it came.
beforeEach(async () => {
  // The real client changes the screen whenever the network answers, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const child = fork(require.resolve("./sampleBackend.mjs"), { execArgv: [] });
  const [{ url, login }] = await once(child, "message");
  backend = { child, login };
  process.env.EXPO_PUBLIC_API_URL = url;
});

afterEach(async () => {
  backend.child.disconnect();
  await once(backend.child, "exit");
});

export const findButton = (name) => screen.findByRole("button", { name });

export const tap = async (name) => userEvent.press(await findButton(name));

/** The whole app, freshly installed, with the sample account added through the form. Gives its login. */
export const renderApp = async () => {
  render(<App />);
  await tap("Add account");
  await userEvent.paste(await screen.findByLabelText("Email address"), backend.login.email);
  await userEvent.paste(screen.getByLabelText("Password"), backend.login.password);
  await screen.findByText("Your password goes to");
  await tap("Connect");
  await findButton(/^Ada Lind,/);
  return backend.login;
};
