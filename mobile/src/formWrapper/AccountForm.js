import { FormProvider, useForm } from "react-hook-form";
import { useGetAccountsQuery } from "../redux/endpoints/accountEndpoints";
import AccountScreen from "../screens/account/AccountScreen";
import { serverValues, typedMarks } from "../utils/serverFields";

/** Adds an account, or edits the one in `route.params.accountId`. */
const AccountForm = ({ route }) => {
  const { account } = useGetAccountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ account: data?.find(({ id }) => id === route.params?.accountId) }),
  });
  const form = useForm({
    defaultValues: {
      email: account?.email ?? "",
      displayName: account?.displayName ?? "",
      password: "",
      username: account?.username ?? "",
      ...serverValues("imap", account),
      ...serverValues("smtp", account),
      trustedCertificates: account?.trustedCertificates ?? [],
      typed: { ...typedMarks("imap", account), ...typedMarks("smtp", account) },
    },
  });

  return (
    <FormProvider {...form}>
      <AccountScreen account={account} />
    </FormProvider>
  );
};

export default AccountForm;
