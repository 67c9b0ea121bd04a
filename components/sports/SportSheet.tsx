import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { searchSports } from "../../utils/sports";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type SportSheetProps = {
  isOpen: boolean;
  selectedIds: string[];
  onSelect: (sportId: string) => void;
  onClose: () => void;
};

export function SportSheet({ isOpen, selectedIds, onSelect, onClose }: SportSheetProps): ReactElement {
  const [query, setQuery] = useState("");

  function closeSheet(): void {
    setQuery("");
    onClose();
  }

  function selectSport(sportId: string): void {
    onSelect(sportId);
    closeSheet();
  }

  return (
    <Sheet title="Choose a sport" isOpen={isOpen} onClose={closeSheet} isScrollable={false}>
      <SearchField label="Search sports" value={query} onChangeText={setQuery} />
      <FlashList
        data={searchSports(query)}
        keyExtractor={(sport) => sport.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.empty}>
            No sport matches that. Try another name, or choose the closest one.
          </Text>
        }
        renderItem={({ item: sport }) => (
          <Touchable
            accessibilityState={{ selected: selectedIds.includes(sport.id) }}
            onPress={() => selectSport(sport.id)}
            style={styles.row}
          >
            <Text style={styles.name}>{sport.name}</Text>
            {selectedIds.includes(sport.id) && <Icon icon={Check} color="accent" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: sizes.control },
  name: { flex: 1 },
  empty: { paddingVertical: spacing.lg },
});
