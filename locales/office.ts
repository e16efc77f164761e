import { addTexts } from ".";
import english from "./en/office";
import portuguese from "./pt/office";

addTexts({ en: english, pt: portuguese });
