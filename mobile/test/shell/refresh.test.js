import { waitFor } from "@testing-library/react-native";
import { mailApi } from "../../src/redux/mailApi";
import { createStore } from "../../src/redux/store";

jest.useFakeTimers();
afterEach(() => jest.useRealTimers());

const { endpoints } = mailApi.injectEndpoints({
  endpoints: (build) => ({
    counted: build.query({ query: (read) => (client) => client[read](), providesTags: ["Mail"] }),
  }),
});

test("a change during a read is not missed, and a stuck read holds up no other", async () => {
  let count = 1;
  let announce;
  const store = await createStore({
    subscribe: (listener) => (announce = listener),
    stuck: () => new Promise(() => {}),
    count: async () => {
      const seen = count;
      if (count === 1) {
        count = 2;
        announce(["Mail"]);
      }
      return seen;
    },
  });

  store.dispatch(endpoints.counted.initiate("stuck"));
  store.dispatch(endpoints.counted.initiate("count"));
  await waitFor(() => expect(endpoints.counted.select("count")(store.getState()).data).toBe(2));
});
