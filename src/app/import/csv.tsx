export { CsvImportScreen as default } from "@/import/csv/components/CsvImportScreen";
