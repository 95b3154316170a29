import { useNavigation } from "@react-navigation/native";
import { useFormContext } from "react-hook-form";
import { useAttemptState } from "../../../hooks/useAttemptState";
import { useConfirm } from "../../../hooks/useConfirm";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useTrustingAttempt } from "../../../hooks/useTrustingAttempt";
import { t } from "../../../i18n";
import {
  useRemoveIdentityMutation,
  useSaveIdentityMutation,
  useTestIdentityMutation,
} from "../../../redux/endpoints/accountEndpoints";

/** Save, Test and Delete. `running` and `passed` name one of them. */
export const useIdentityActions = (accountId, identity) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { handleSubmit } = useFormContext();
  const leave = useLeaveGuard();
  const attempt = useTrustingAttempt();
  const [saveIdentity] = useSaveIdentityMutation();
  const [testIdentity] = useTestIdentityMutation();
  const [removeIdentity] = useRemoveIdentityMutation();
  const [state, setState] = useAttemptState();

  const run = async (name, work) => {
    setState({ running: name });
    try {
      await work();
      setState({ passed: name });
    } catch (failure) {
      setState({ failure });
    }
  };

  const submit = (mutate, { typed, ...form }) =>
    attempt((trustedCertificates) =>
      mutate({ ...form, id: identity?.id, accountId, trustedCertificates }).unwrap(),
    );

  const goBack = () => leave(navigation.goBack);

  const remove = async () => {
    const title = t("identity.deleteTitle", identity);
    if (!(await confirm({ title, confirmLabel: t("common.delete"), destructive: true }))) return;
    await run("remove", () => removeIdentity(identity.id).unwrap().then(goBack));
  };

  return {
    ...state,
    save: handleSubmit((form) => run("save", () => submit(saveIdentity, form).then(goBack))),
    test: handleSubmit((form) => run("test", () => submit(testIdentity, form))),
    remove,
  };
};
