import { memo } from "react";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";
import AccountBanner from "./AccountBanner";

const AccountBanners = () =>
  useGetAccountsQuery()
    .data.filter(({ status }) => status === "authError" || status === "error")
    .map((account) => <AccountBanner key={account.id} account={account} />);

export default memo(AccountBanners);
