export { takePicked as getDocumentAsync } from "./picker";
