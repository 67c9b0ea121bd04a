import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ENTRY_TYPE_DETAILS, ENTRY_TYPES } from "../../constants/entryTypes";
import { spacing } from "../../constants/theme";
import { useJournalState } from "../../context/MemberContext";
import type { JournalFilter } from "../../utils/journalRows";
import { getSport } from "../../utils/sports";
import { Chip } from "../ui/Chip";
import { SearchField } from "../ui/SearchField";

type JournalFiltersProps = { filter: JournalFilter; onChange: (filter: JournalFilter) => void };

export function JournalFilters({ filter, onChange }: JournalFiltersProps): ReactElement {
  const entries = useJournalState((state) => state.entries);
  const sportIds = useMemo(() => [...new Set(entries.map((entry) => entry.sportId))], [entries]);

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label="Search your words"
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {ENTRY_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={ENTRY_TYPE_DETAILS[type].label}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type: filter.type === type ? null : type })}
          />
        ))}
        {sportIds.map((sportId) => (
          <Chip
            key={sportId}
            role="checkbox"
            label={getSport(sportId).name}
            isSelected={filter.sportId === sportId}
            onPress={() => onChange({ ...filter, sportId: filter.sportId === sportId ? null : sportId })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  field: { paddingHorizontal: spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
