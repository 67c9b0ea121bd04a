import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Card } from "./Card";
import { Divider } from "./Divider";

type ListCardProps = { children: ReactNode };

/** A card of rows with a divider between them. */
export function ListCard({ children }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
