// An entry point imports this first, before any module makes an id or declares a schema.
import "react-native-get-random-values";
import { config } from "zod";

// The web app's content policy forbids the `new Function` that zod would try.
config({ jitless: true });
