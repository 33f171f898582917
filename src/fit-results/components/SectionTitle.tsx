import { StyleSheet } from "react-native";

import { Text } from "@/ui/Text";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="headline" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingLeft: 4, marginTop: 6, marginBottom: -4 } });
