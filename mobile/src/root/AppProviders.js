import { Provider } from "react-redux";
import FeedbackProvider from "../components/FeedbackProvider";
import { MailClientContext } from "../hooks/useMailClient";

const AppProviders = ({ client, store, children }) => (
  <Provider store={store}>
    <MailClientContext value={client}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </MailClientContext>
  </Provider>
);

export default AppProviders;
