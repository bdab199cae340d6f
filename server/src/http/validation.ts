import express, { type RequestHandler } from 'express';
import type { z } from 'zod';
import { LIMITS } from '../domain/limits.ts';
import { HttpError } from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

export const parseJsonBody: RequestHandler = express.json({ limit: LIMITS.requestBytes });

/** Returns the parsed input, or throws a 400 that names the invalid fields. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new HttpError(
    'invalid_input',
    issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; '),
  );
}
