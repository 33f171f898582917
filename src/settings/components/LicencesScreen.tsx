import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import licences from "@/settings/licences/licences.generated.json";
import { Divider } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { DisclosureIcon, ListRow } from "@/ui/ListRow";
import { SheetScreen } from "@/ui/SheetScreen";
import { Text } from "@/ui/Text";
import { CARD_RADIUS, SCREEN_MARGIN, useTheme } from "@/ui/theme";

function LicenceRow({ name, licence, textIndex }: (typeof licences.packages)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        subtitle={licence}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          isExpanded ? (
            <Icon name="chevronDown" size={20} color="secondaryText" />
          ) : (
            <DisclosureIcon />
          )
        }
      />
      {isExpanded && (
        <Text selectable variant="caption" color="secondaryText" style={styles.licenceText}>
          {licences.texts[textIndex]}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen() {
  const theme = useTheme();
  return (
    <SheetScreen title="Licences" subtitle="Open-source software in Unplot" isScrollable={false}>
      <FlatList
        nestedScrollEnabled
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceRow {...item} />}
        ItemSeparatorComponent={Divider}
        style={[styles.list, { backgroundColor: theme.card }]}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: SCREEN_MARGIN, borderRadius: CARD_RADIUS },
  licenceText: { paddingHorizontal: 16, paddingBottom: 16 },
});
