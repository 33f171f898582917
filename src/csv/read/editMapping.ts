import { assignRoles } from "@/csv/read/detectMapping";
import type { ColumnRole, CsvMapping, CsvTable, DatasetKind } from "@/csv/types";

function isLabelled(kind: DatasetKind): boolean {
  return kind === "categories" || kind === "slices";
}

function inferKind(roles: readonly ColumnRole[], currentKind: DatasetKind): DatasetKind {
  if (roles.includes("Bin low") || roles.includes("Bin high")) return "bins";
  if (roles.includes("X") || roles.includes("Y")) return "points";
  if (!roles.includes("Value")) return currentKind;
  return isLabelled(currentKind) ? currentKind : "categories";
}

/** Gives a column a role, taking it from any other column unless it is Y, which can repeat. */
export function setColumnRole(
  mapping: CsvMapping,
  columnIndex: number,
  role: ColumnRole,
): CsvMapping {
  const roles = mapping.roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && role !== "Y" ? "Ignore" : currentRole;
  });
  return { ...mapping, roles, kind: inferKind(roles, mapping.kind) };
}

/** Changes the chart type. Bars and pies share their roles; other changes assign them afresh. */
export function setDatasetKind(
  mapping: CsvMapping,
  table: CsvTable,
  kind: DatasetKind,
): CsvMapping {
  const keepsRoles = kind === mapping.kind || (isLabelled(kind) && isLabelled(mapping.kind));
  return { ...mapping, kind, roles: keepsRoles ? mapping.roles : assignRoles(table, kind) };
}
