import { useMemo, useState } from "react";
import { PaperProvider, Portal, Snackbar } from "react-native-paper";
import { FeedbackContext } from "../hooks/feedbackContext";
import { paperTheme } from "../theme/paperTheme";
import ConfirmDialog from "./ConfirmDialog";

const NOTICE_MS = 4000;
// Above a floating button or tab bar.
const NOTICE_PLACE = { bottom: 84, alignItems: "center" };
const NOTICE_SHAPE = { width: "92%", maxWidth: 560, borderRadius: 14 };

/** Paper's theme, with the app's questions and snackbar. Its context is outside Paper's, so portals see it. */
const FeedbackProvider = ({ children }) => {
  const [questions, setQuestions] = useState([]);
  const [notice, setNotice] = useState(null);
  const feedback = useMemo(
    () => ({
      confirm: (question) => new Promise((resolve) => setQuestions((all) => [...all, { question, resolve }])),
      notify: (text) => setNotice((last) => ({ text, key: (last?.key ?? 0) + 1 })),
    }),
    [],
  );

  const [asked] = questions;
  const answer = (isYes) => {
    setQuestions((all) => all.filter((entry) => entry !== asked));
    asked.resolve(isYes);
  };

  return (
    <FeedbackContext value={feedback}>
      <PaperProvider theme={paperTheme}>
        {children}
        {asked && <ConfirmDialog {...asked.question} onAnswer={answer} />}
        {notice && (
          <Portal key={notice.key}>
            <Snackbar
              visible
              duration={NOTICE_MS}
              onDismiss={() => setNotice(null)}
              wrapperStyle={NOTICE_PLACE}
              style={NOTICE_SHAPE}
            >
              {notice.text}
            </Snackbar>
          </Portal>
        )}
      </PaperProvider>
    </FeedbackContext>
  );
};

export default FeedbackProvider;
