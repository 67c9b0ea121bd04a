import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { SpaceBackdrop } from "./SpaceBackdrop";

type ExerciseScreenProps = { title: string; children: ReactNode; footer?: ReactNode };

export function ExerciseScreen({ title, children, footer }: ExerciseScreenProps): ReactElement {
  return (
    <Screen
      glowColor="space"
      backdrop={<SpaceBackdrop />}
      header={<NavigationHeader exit="close" title={title} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "space-evenly" },
});
