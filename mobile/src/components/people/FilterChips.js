import { memo } from "react";
import { ScrollView, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useContactsSwitch } from "../../hooks/useContactsSwitch";
import { t } from "../../i18n";
import {
  filterToggled,
  selectContactsPermission,
  selectFilters,
  selectReadContacts,
} from "../../redux/slices/settingsSlice";
import FilterChip from "./FilterChip";

const FilterChips = () => {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const permission = useSelector(selectContactsPermission);
  const isRefused = !useSelector(selectReadContacts) || permission === "denied";
  const hint = isRefused ? t("filter.contactsHint") : undefined;
  const { turnOn } = useContactsSwitch();

  const chip = (name) => ({
    label: t(`filter.${name}`),
    isOn: filters[name],
    onPress: () => dispatch(filterToggled(name)),
  });

  // The first use is when the system asks for permission.
  const toggleAddressBook = async () => {
    if (permission === "granted" || (await turnOn())) dispatch(filterToggled("addressBook"));
  };

  return (
    <View className="py-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        <FilterChip {...chip("unread")} />
        <FilterChip {...chip("starred")} />
        <FilterChip {...chip("attachments")} />
        <FilterChip {...chip("addressBook")} disabled={isRefused} hint={hint} onPress={toggleAddressBook} />
      </ScrollView>
      {isRefused && <Text className="max-w-[390px] px-4 text-right text-xs text-quiet">{hint}</Text>}
    </View>
  );
};

export default memo(FilterChips);
