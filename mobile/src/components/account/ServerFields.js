import { Hash, Server } from "lucide-react-native";
import { useFormContext, useWatch } from "react-hook-form";
import { DEFAULT_PORTS, SECURITY_MODES } from "../../../../common/inputRules.js";
import { t } from "../../i18n";
import { serverRules } from "../../utils/fieldRules";
import { fieldNames, isTyped, securityOfPort } from "../../utils/serverFields";
import FormField from "../FormField";
import SegmentedField from "../SegmentedField";

const SECURITY_OPTIONS = SECURITY_MODES.map((key) => ({ key, label: t(`security.${key}`) }));

/** Host, port and security for "imap" or "smtp". Port and security follow each other until they are typed. */
const ServerFields = ({ service, isOptional }) => {
  const { getValues, setValue } = useFormContext();
  const names = fieldNames(service);
  const rules = serverRules(service, isOptional);
  const security = useWatch({ name: names.security });
  const label = (key) => t(key, { service: service.toUpperCase() });

  const markTyped = (name) => setValue(`typed.${name}`, true);
  const follow = (name, value) => {
    if (value && !isTyped(getValues(), name)) setValue(name, String(value), { shouldValidate: true });
  };

  return (
    <>
      <FormField
        name={names.host}
        label={label("field.host")}
        icon={Server}
        rules={rules.host}
        inputMode="url"
        placeholder={`${service}.example.com`}
        onChangeText={() => markTyped(names.host)}
      />
      <SegmentedField
        name={names.security}
        label={label("field.security")}
        options={SECURITY_OPTIONS}
        warning={security === "none" && t("security.noneWarning")}
        onChoose={(chosen) => {
          markTyped(names.security);
          follow(names.port, DEFAULT_PORTS[service][chosen]);
        }}
      />
      <FormField
        name={names.port}
        label={label("field.port")}
        icon={Hash}
        rules={rules.port}
        inputMode="numeric"
        onChangeText={(port) => {
          markTyped(names.port);
          follow(names.security, securityOfPort(service, port));
        }}
      />
    </>
  );
};

export default ServerFields;
