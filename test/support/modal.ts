import { act, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

/** What iOS reports once a closed modal has faded away. Android reports nothing. */
export const finishDismissal = () =>
  act(async () => {
    if (Platform.OS === "ios") screen.UNSAFE_getByType(Modal).props.onDismiss();
  });
