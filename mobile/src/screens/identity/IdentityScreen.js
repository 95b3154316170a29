import { CircleCheck } from "lucide-react-native";
import { useController, useWatch } from "react-hook-form";
import { EMAIL_FIELD, NAME_FIELD, passwordField, USERNAME_FIELD } from "../../components/account/fieldKinds";
import ServerFields from "../../components/account/ServerFields";
import Callout from "../../components/Callout";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import FormScreen from "../../components/FormScreen";
import MainButton from "../../components/MainButton";
import SegmentedField from "../../components/SegmentedField";
import Card from "../../components/settings/Card";
import SwitchRow from "../../components/settings/SwitchRow";
import TextButton from "../../components/TextButton";
import { t } from "../../i18n";
import { useIdentityActions } from "./hooks/useIdentityActions";

const SMTP_MODES = ["account", "custom"].map((key) => ({ key, label: t(`identity.mode.${key}`) }));

const IdentityScreen = ({ accountId, accountEmail, identity }) => {
  const { save, test, remove, running, passed, failure } = useIdentityActions(accountId, identity);
  const isCustom = useWatch({ name: "smtpMode" }) === "custom";
  const { field: isDefault } = useController({ name: "isDefault" });
  const hasSavedPassword = identity?.smtpMode === "custom";
  const isBusy = Boolean(running);

  return (
    <FormScreen title={t(identity ? "identity.edit" : "identity.add")} subtitle={accountEmail}>
      <FormField name="name" {...NAME_FIELD} />
      <FormField name="email" {...EMAIL_FIELD} />
      <FormField
        name="signature"
        label={t("field.signature")}
        multiline
        numberOfLines={3}
        autoCapitalize="sentences"
        autoCorrect
        placeholder={t("field.optional")}
      />
      {!identity?.isDefault && (
        <Card>
          <SwitchRow
            label={t("identity.makeDefault")}
            value={isDefault.value}
            onChange={isDefault.onChange}
          />
        </Card>
      )}
      <SegmentedField name="smtpMode" label={t("identity.smtpMode")} options={SMTP_MODES} />
      {isCustom && (
        <>
          <ServerFields service="smtp" />
          <FormField name="smtpUser" {...USERNAME_FIELD} hint={t("identity.usernameHint")} />
          <FormField name="smtpPassword" {...passwordField(hasSavedPassword)} autoComplete="off" />
        </>
      )}
      <ErrorNotice error={failure} />
      {passed === "test" && <Callout icon={CircleCheck} message={t("identity.testPassed")} />}
      {isCustom && (
        <TextButton
          label={t(running === "test" ? "identity.testing" : "identity.test")}
          disabled={isBusy}
          onPress={test}
        />
      )}
      <MainButton
        label={t("common.save")}
        loading={running === "save"}
        disabled={running === "test"}
        onPress={save}
      />
      {identity && !identity.isDefault && (
        <TextButton label={t("identity.delete")} tone="error" disabled={isBusy} onPress={remove} />
      )}
    </FormScreen>
  );
};

export default IdentityScreen;
