import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { Platform } from "react-native";
import { t } from "../../i18n";
import TextButton from "../TextButton";
import FromLine from "./FromLine";
import TextLine from "./TextLine";

/** A browser's email field takes one address, and would rewrite a list or a name. */
const ADDRESSES = {
  inputMode: Platform.OS === "web" ? "text" : "email",
  autoCapitalize: "none",
  autoCorrect: false,
};

const HeaderFields = ({ identities }) => {
  const { to, cc, bcc } = useFormContext().formState.defaultValues;
  const [showsCopies, setShowsCopies] = useState(Boolean(cc || bcc));

  return (
    <>
      <FromLine identities={identities} />
      <TextLine name="to" autoFocus={!to} {...ADDRESSES}>
        {!showsCopies && <TextButton label={t("compose.showCopies")} onPress={() => setShowsCopies(true)} />}
      </TextLine>
      {showsCopies && <TextLine name="cc" {...ADDRESSES} />}
      {showsCopies && <TextLine name="bcc" {...ADDRESSES} />}
      <TextLine name="subject" />
    </>
  );
};

export default HeaderFields;
