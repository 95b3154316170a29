import { FormProvider, useForm } from "react-hook-form";
import { ScrollView, Text } from "react-native";
import { t } from "../../i18n";
import { useSaveAccountMutation } from "../../redux/endpoints/accountEndpoints";
import tokens from "../../theme/tokens.json";
import { passwordField } from "../account/fieldKinds";
import AppDialog from "../AppDialog";
import ErrorNotice from "../ErrorNotice";
import FormField from "../FormField";
import TextButton from "../TextButton";

const PasswordDialog = ({ account, onClose }) => {
  const form = useForm({ defaultValues: { password: "" } });
  const [saveAccount, { error, isLoading }] = useSaveAccountMutation();

  const save = form.handleSubmit(async (changes) => {
    if (isLoading) return;
    const result = await saveAccount({ id: account.id, form: changes });
    if (!result.error) onClose();
  });

  return (
    <AppDialog
      title={t("banner.updatePassword")}
      onDismiss={onClose}
      actions={
        <>
          <TextButton label={t("common.cancel")} tone="normal" onPress={onClose} />
          <TextButton
            label={t(isLoading ? "banner.checking" : "common.save")}
            disabled={isLoading}
            onPress={save}
          />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-6">
        <Text className="text-[15px] leading-[22px] text-normal">{t("banner.passwordFor", account)}</Text>
        <FormProvider {...form}>
          <FormField
            name="password"
            {...passwordField(false)}
            outlineColor={tokens.quiet}
            autoFocus
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={save}
          />
        </FormProvider>
        <ErrorNotice error={error} />
      </ScrollView>
    </AppDialog>
  );
};

export default PasswordDialog;
