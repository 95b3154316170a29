import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Text } from "react-native";
import { Banner } from "react-native-paper";
import { useMailClient } from "../../hooks/useMailClient";
import { useNotice } from "../../hooks/useNotice";
import { useTrustCertificate } from "../../hooks/useTrustCertificate";
import { t } from "../../i18n";
import { useTrustCertificateMutation } from "../../redux/endpoints/accountEndpoints";
import tokens from "../../theme/tokens.json";
import { errorDetail } from "../../utils/errorDetail";
import PasswordDialog from "./PasswordDialog";

const FRAME = {
  marginVertical: 6,
  overflow: "hidden",
  borderRadius: 16,
  borderWidth: 1,
  borderColor: tokens.border,
  backgroundColor: tokens.surface,
};
// Paper spaces a banner for the top of a page; in a list it is drawn tighter.
const CONTENT = { marginTop: -10 };
const BUTTON = { style: { marginTop: -6 }, contentStyle: { minHeight: 44, paddingHorizontal: 6 } };

/** Why one account is not syncing, with the way to fix it. */
const AccountBanner = ({ account }) => {
  const navigation = useNavigation();
  const client = useMailClient();
  const notify = useNotice();
  const askToTrust = useTrustCertificate();
  const [trustCertificate] = useTrustCertificateMutation();
  const [isAskingPassword, setAskingPassword] = useState(false);
  const { id, email, status, error } = account;

  const reviewCertificate = async () => {
    if (!(await askToTrust(error.certificate))) return;
    const result = await trustCertificate({ id, certificate: error.certificate });
    if (result.error) notify(result.error.message);
  };

  const fix = () => {
    if (error?.certificate) return { label: t("banner.reviewCertificate"), onPress: reviewCertificate };
    if (status === "authError")
      return { label: t("banner.updatePassword"), onPress: () => setAskingPassword(true) };
    return { label: t("common.retry"), onPress: () => client.sync.now() };
  };
  const edit = { label: t("banner.edit"), onPress: () => navigation.navigate("Account", { accountId: id }) };

  return (
    <>
      <Banner
        visible
        elevation={0}
        style={FRAME}
        contentStyle={CONTENT}
        actions={[edit, fix()].map((action) => ({ ...action, ...BUTTON }))}
      >
        <Text className="text-sm font-semibold text-error">{error?.message ?? t(`status.${status}`)}</Text>
        <Text className="text-[13px] leading-5 text-normal">
          {"\n"}
          {[email, errorDetail(error)].filter(Boolean).join(": ")}
        </Text>
      </Banner>
      {isAskingPassword && <PasswordDialog account={account} onClose={() => setAskingPassword(false)} />}
    </>
  );
};

export default AccountBanner;
