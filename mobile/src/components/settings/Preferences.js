import { useState } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useConfirm } from "../../hooks/useConfirm";
import { useContactsSwitch } from "../../hooks/useContactsSwitch";
import { useNotice } from "../../hooks/useNotice";
import { t } from "../../i18n";
import { contacts } from "../../platform/contacts";
import { selectSyncInterval, selectUsesContacts, syncIntervalChosen } from "../../redux/slices/settingsSlice";
import ChoiceDialog from "../ChoiceDialog";
import Card from "./Card";
import LinkRow from "./LinkRow";
import SwitchRow from "./SwitchRow";

const INTERVALS = [5, 10, 15, 30, 60];

const Preferences = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const notify = useNotice();
  const interval = useSelector(selectSyncInterval);
  const usesContacts = useSelector(selectUsesContacts);
  const { turnOn, turnOff } = useContactsSwitch();
  const [isChoosing, setChoosing] = useState(false);

  const allowContacts = async () => {
    if (await turnOn()) return;
    if (!contacts.openSystemSettings) return notify(t("settings.noAddressBook"));
    const wantsSettings = await confirm({
      title: t("settings.contactsRefused"),
      body: t("settings.contactsRefusedBody"),
      confirmLabel: t("settings.openSystem"),
    });
    if (wantsSettings) contacts.openSystemSettings();
  };

  return (
    <Card>
      <SwitchRow
        label={t("settings.contacts")}
        hint={t("settings.contactsHint")}
        value={usesContacts}
        onChange={usesContacts ? turnOff : allowContacts}
      />
      <View className="h-px bg-border" />
      <LinkRow
        label={t("settings.interval")}
        hint={t("settings.everyMinutes", { minutes: interval })}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceDialog
          title={t("settings.interval")}
          options={INTERVALS.map((minutes) => ({
            key: minutes,
            label: t("settings.everyMinutes", { minutes }),
            selected: minutes === interval,
          }))}
          onChoose={(minutes) => {
            dispatch(syncIntervalChosen(minutes));
            setChoosing(false);
          }}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </Card>
  );
};

export default Preferences;
