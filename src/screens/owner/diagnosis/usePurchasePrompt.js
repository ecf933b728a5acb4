import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

const PAYMENT_REQUIRED = "payment_required";

export function isPaymentRequired(error) {
  return error?.code === PAYMENT_REQUIRED;
}

/** Returns a function that opens the purchase sheet with the given hazards shown on it. */
export function usePurchasePrompt() {
  const navigation = useNavigation();
  return (hazards) => {
    Keyboard.dismiss();
    navigation.navigate("Purchase", { reason: "diagnoses", hazards });
  };
}
