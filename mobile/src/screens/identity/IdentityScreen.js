import { AtSign, CircleCheck, IdCard, LockKeyhole, UserRound } from "lucide-react-native";
import { useController, useWatch } from "react-hook-form";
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
import { EMAIL, passwordRules, SHORT_TEXT } from "../../utils/fieldRules";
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
      <FormField
        name="name"
        label={t("field.displayName")}
        icon={UserRound}
        rules={SHORT_TEXT}
        autoCapitalize="words"
        placeholder={t("field.displayNameExample")}
      />
      <FormField
        name="email"
        label={t("field.email")}
        icon={AtSign}
        rules={EMAIL}
        inputMode="email"
        placeholder={t("field.emailExample")}
      />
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
          <FormField
            name="smtpUser"
            label={t("field.username")}
            icon={IdCard}
            rules={SHORT_TEXT}
            hint={t("identity.usernameHint")}
          />
          <FormField
            name="smtpPassword"
            label={t("field.password")}
            icon={LockKeyhole}
            rules={passwordRules(!hasSavedPassword)}
            secret
            autoComplete="off"
            hint={hasSavedPassword && t("field.passwordKept")}
          />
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
