import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { BottomSheet, Icon, ListCard, ListRow } from "../../../components/common";
import { selectCurrentHomeId, selectHomes } from "../../../store/record/recordSelectors";
import { currentHomeChanged } from "../../../store/settings/settingsSlice";
import { splitAddress } from "../../../utils/format";

export function HomeSwitcher({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const homes = useSelector(selectHomes);
  const currentHomeId = useSelector(selectCurrentHomeId);

  function switchHome(homeId) {
    onClose();
    dispatch(currentHomeChanged(homeId));
  }

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet visible={visible} title={t("home.switcher.title")} onClose={onClose}>
      <ListCard>
        {homes.map(({ id, address }) => {
          const { street, locality } = splitAddress(address);
          const isCurrent = id === currentHomeId;
          return (
            <ListRow
              key={id}
              icon={isCurrent ? "home" : "home-outline"}
              title={street}
              subtitle={locality}
              overline={isCurrent && t("home.switcher.current")}
              accessory={isCurrent ? <Icon name="check" color="link" /> : null}
              onPress={() => switchHome(id)}
            />
          );
        })}
      </ListCard>
      <ListCard>
        <ListRow
          icon="pencil-outline"
          tone="neutral"
          title={t("home.switcher.details")}
          subtitle={t("home.switcher.detailsHint")}
          onPress={() => openScreen("HomeDetails")}
        />
        <ListRow
          icon="plus"
          tone="neutral"
          title={t("home.switcher.add")}
          subtitle={t("home.switcher.addHint")}
          onPress={() => openScreen("AddressEntry")}
        />
      </ListCard>
    </BottomSheet>
  );
}
