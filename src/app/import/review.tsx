export { ReviewScreen as default } from "@/import/components/ReviewScreen";
