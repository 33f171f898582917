export { ChartTypeSheet as default } from "@/import/components/ChartTypeSheet";
