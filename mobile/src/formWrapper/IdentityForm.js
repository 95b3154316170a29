import { FormProvider, useForm } from "react-hook-form";
import { useGetAccountsQuery } from "../redux/endpoints/accountEndpoints";
import IdentityScreen from "../screens/identity/IdentityScreen";
import { serverValues, typedMarks } from "../utils/serverFields";

/** Adds an alias to `route.params.accountId`, or edits its identity `identityId`. */
const IdentityForm = ({ route }) => {
  const { accountId, identityId } = route.params;
  const account = useGetAccountsQuery().data.find(({ id }) => id === accountId);
  const identity = account?.identities.find(({ id }) => id === identityId);
  const form = useForm({
    defaultValues: {
      name: identity?.name ?? "",
      email: identity?.email ?? "",
      signature: identity?.signature ?? "",
      isDefault: Boolean(identity?.isDefault),
      smtpMode: identity?.smtpMode ?? "account",
      ...serverValues("smtp", identity),
      smtpUser: identity?.smtpUser ?? "",
      smtpPassword: "",
      trustedCertificates: identity?.trustedCertificates ?? [],
      typed: typedMarks("smtp", identity),
    },
  });

  return (
    <FormProvider {...form}>
      <IdentityScreen accountId={accountId} accountEmail={account?.email} identity={identity} />
    </FormProvider>
  );
};

export default IdentityForm;
