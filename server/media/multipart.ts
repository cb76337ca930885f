import type { ErrorCode } from "@domain/errors";
import { Problem } from "@server/http/problem";
import type { Request, Response } from "express";
import multer, { MulterError, type StorageEngine } from "multer";
import { promisify } from "node:util";

interface Expected {
  storage: StorageEngine;
  maxBytes: number;
  tooLarge: ErrorCode;
  /** File fields that may come beside `file`. */
  optional?: string[];
}

type Files = { file: Express.Multer.File } & Partial<Record<string, Express.Multer.File>>;

/** Room for the form's own text and the optional files. */
const FORM_ALLOWANCE = 1.1;

/** Reads a multipart form with the field `file`. */
export async function receiveFiles(
  request: Request,
  response: Response,
  { storage, maxBytes, tooLarge, optional = [] }: Expected,
): Promise<Files> {
  if (Number(request.get("content-length")) > maxBytes * FORM_ALLOWANCE) throw new Problem(tooLarge);

  const limits = { fileSize: maxBytes, fields: 10, fieldSize: 1000, parts: 20 };
  const fields = ["file", ...optional].map((name) => ({ name, maxCount: 1 }));
  try {
    await promisify(multer({ storage, limits, defParamCharset: "utf8" }).fields(fields))(request, response);
  } catch (error) {
    const isDiskFault = error instanceof Error && "syscall" in error;
    if (isDiskFault) throw error;
    throw new Problem(
      error instanceof MulterError && error.code === "LIMIT_FILE_SIZE" ? tooLarge : "invalid",
    );
  }

  const received: Express.Multer.File[] = Object.values(request.files ?? {}).flat();
  const { file, ...others } = Object.fromEntries(received.map((each) => [each.fieldname, each]));
  if (!file) throw new Problem("invalid", { fields: { file: "required" } });
  return { ...others, file };
}
