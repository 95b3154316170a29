import {
  Archive,
  AtSign,
  ChevronDown,
  FilePen,
  Folder,
  Inbox,
  Layers,
  OctagonAlert,
  Send,
  Trash2,
} from "lucide-react-native";
import { useState } from "react";
import { Pressable, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { t } from "../../i18n";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";
import { scopeChosen, selectScope } from "../../redux/slices/settingsSlice";
import tokens from "../../theme/tokens.json";
import { scopeKey } from "../../utils/scopes";
import ChoiceDialog from "../ChoiceDialog";

const ROLE_ICONS = {
  inbox: Inbox,
  sent: Send,
  drafts: FilePen,
  trash: Trash2,
  archive: Archive,
  spam: OctagonAlert,
};

const accountOptions = ({ id: accountId, email, folders }) => [
  { scope: { accountId }, label: email, icon: AtSign },
  ...folders.map(({ id: folderId, name, role }) => ({
    scope: { accountId, folderId },
    label: name,
    spokenLabel: t("scope.folderOf", { folder: name, email }),
    icon: ROLE_ICONS[role] ?? Folder,
    indented: true,
  })),
];

const scopeOptions = (accounts, chosen) =>
  [
    { scope: {}, label: t("scope.all"), icon: Layers },
    { scope: { inboxes: true }, label: t("scope.inboxes"), icon: Inbox },
    ...accounts.flatMap(accountOptions),
  ].map((option) => ({
    ...option,
    key: scopeKey(option.scope),
    selected: scopeKey(option.scope) === scopeKey(chosen),
  }));

const ScopePicker = () => {
  const dispatch = useDispatch();
  const { data: accounts } = useGetAccountsQuery();
  const options = scopeOptions(accounts, useSelector(selectScope));
  const { label, spokenLabel = label } = options.find(({ selected }) => selected) ?? options[0];
  const [isOpen, setOpen] = useState(false);

  const choose = (key) => {
    dispatch(scopeChosen(options.find((option) => option.key === key).scope));
    setOpen(false);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("scope.button", { label: spokenLabel })}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-avatar py-1.5 pl-3 pr-2">
          <Text numberOfLines={1} className="shrink text-[13px] font-semibold text-accent">
            {accounts.length > 1 ? spokenLabel : label}
          </Text>
          <View>
            <ChevronDown size={16} color={tokens.accent} />
          </View>
        </View>
      </Pressable>
      {isOpen && (
        <ChoiceDialog
          title={t("scope.title")}
          options={options}
          onChoose={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ScopePicker;
