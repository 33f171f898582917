import { View } from "react-native";

import { SortButton } from "@/table/components/SortButton";
import { getCellStyle, HEADER_HEIGHT, rowStyle } from "@/table/components/tableStyles";
import type { TableLayout } from "@/table/tableLayout";
import { Text, type TextProps } from "@/ui/Text";

export function TableHeader({ layout }: { layout: TableLayout }) {
  return (
    <View style={[rowStyle, { height: HEADER_HEIGHT }]}>
      <HeaderText aria-hidden style={{ width: layout.indexWidth }}>
        #
      </HeaderText>
      {layout.columns.map((column) =>
        column.field === "x" || column.field === "low" ? (
          <SortButton key={column.field} column={column}>
            <HeaderText color="xAxis">{column.title.toUpperCase()}</HeaderText>
          </SortButton>
        ) : (
          <HeaderText
            key={column.field}
            color={column.field === "label" ? "secondaryText" : column.color}
            style={getCellStyle(column)}
          >
            {column.title.toUpperCase()}
          </HeaderText>
        ),
      )}
    </View>
  );
}

function HeaderText(props: TextProps) {
  return (
    <Text variant="caption" weight="semibold" color="secondaryText" numberOfLines={1} {...props} />
  );
}
