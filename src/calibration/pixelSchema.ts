import { z } from "zod";

export const pixelSchema = z.object({ px: z.number(), py: z.number() });
