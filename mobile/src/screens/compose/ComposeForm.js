import { useEffect, useRef, useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";
import AttachedFiles from "../../components/compose/AttachedFiles";
import BodyFooter from "../../components/compose/BodyFooter";
import ComposeToolbar from "../../components/compose/ComposeToolbar";
import HeaderFields from "../../components/compose/HeaderFields";
import SheetFrame from "../../components/compose/SheetFrame";
import ErrorNotice from "../../components/ErrorNotice";
import { t } from "../../i18n";
import { draftProblems } from "../../mail/drafts";
import RichEditor from "../../platform/RichEditor";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";
import { useCaretScroll } from "./hooks/useCaretScroll";
import { useComposeActions } from "./hooks/useComposeActions";
import { useDraftKeeper } from "./hooks/useDraftKeeper";

const EDITOR_HEIGHT = 110;

/** The draft's own rules, in the shape that react-hook-form takes. */
const checkDraft = (values) => {
  const problems = { ...draftProblems(values), identityId: !values.identityId && t("compose.noIdentity") };
  const errors = Object.entries(problems)
    .filter(([, message]) => message)
    .map(([name, message]) => [name, { type: "draft", message }]);
  return { values, errors: Object.fromEntries(errors) };
};

const sendingIdentities = (accounts) =>
  accounts.flatMap(({ canSend, identities }) =>
    identities.filter(({ smtpMode }) => canSend || smtpMode === "custom"),
  );

const ComposeForm = ({ draft, isStored, frame, onClose }) => {
  const form = useForm({ defaultValues: draft, resolver: checkDraft });
  const keeper = useDraftKeeper({ draft, isStored, form });
  const { error, isCopying, send, close, attach } = useComposeActions({ form, keeper, onClose });
  const { data: accounts = [] } = useGetAccountsQuery();
  const identities = sendingIdentities(accounts);
  const editor = useRef(null);
  const [formats, setFormats] = useState([]);
  const { scrollProps, onCaret, onCaretLost } = useCaretScroll();

  // Errors sit beside their fields, which may have scrolled away.
  const { submitCount } = form.formState;
  const scroller = scrollProps.ref;
  useEffect(() => {
    if (submitCount > 0) scroller.current.scrollTo({ y: 0 });
  }, [submitCount, scroller]);

  return (
    <FormProvider {...form}>
      <SheetFrame {...frame} onClose={close}>
        {error && (
          <View className="px-3 pb-2">
            <ErrorNotice error={error} />
          </View>
        )}
        <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
          <HeaderFields identities={identities} />
          <AttachedFiles isCopying={isCopying} />
          <Controller
            name="bodyHtml"
            render={({ field }) => (
              <RichEditor
                ref={editor}
                html={field.value}
                label={t("compose.body")}
                placeholder={t("compose.placeholder")}
                minHeight={EDITOR_HEIGHT}
                autoFocus={Boolean(draft.to && draft.subject)}
                onChange={field.onChange}
                onFormats={setFormats}
                onCaret={onCaret}
                onBlur={onCaretLost}
              />
            )}
          />
          <BodyFooter identities={identities} hasQuote={Boolean(draft.quoteHtml)} />
        </ScrollView>
        <ComposeToolbar
          formats={formats}
          onFormat={(name) => editor.current.format(name)}
          onAttach={attach}
          onSend={send}
        />
      </SheetFrame>
    </FormProvider>
  );
};

export default ComposeForm;
