import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StringCountPicker } from "@/components/StringCountPicker";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useAppContext } from "@/hooks/useAppContext";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useActiveTuning } from "@/hooks/usePreferences";
import { spacing } from "@/themes/theme";

export function GuitarCard(): ReactElement {
  const navigation = useNavigation();
  const { preferences } = useAppContext();
  const { formatOpenNotes } = useNoteNames();
  const tuning = useActiveTuning();
  return (
    <Card style={styles.card}>
      <StringCountPicker
        value={tuning.stringCount}
        onChange={(stringCount) => preferences.activateStringCount(stringCount)}
      />
      <ListRow
        title={tuning.name}
        subtitle={formatOpenNotes(tuning.openNotes)}
        onPress={() => navigation.navigate("Tunings")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingBottom: spacing.xs } });
