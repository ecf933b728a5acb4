import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Touchable } from "../common";
import { RecordPhoto } from "./RecordPhoto";

/**
 * The photo at `index` of `photoIds`, which opens the viewer. Other props go to `RecordPhoto`.
 * @param {string[]} [props.paths] The API path of each photo that GET /photos/:id does not serve.
 */
export function PhotoLink({ photoIds, paths, index, containerStyle, ...photoProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t("photos.open", { number: index + 1 })}
      onPress={() => navigation.navigate("PhotoViewer", { photoIds, paths, index })}
      style={containerStyle}
    >
      <RecordPhoto photoId={photoIds[index]} path={paths?.[index]} {...photoProps} />
    </Touchable>
  );
}
