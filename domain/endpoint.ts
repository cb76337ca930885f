import type { z } from "@domain/schema";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export interface Inputs {
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
}

/** One call of the API. The server parses requests with its schemas, and the app is typed by them. */
export interface Endpoint<I extends Inputs = Inputs, Answer = unknown> {
  method: Method;
  path: string;
  inputs: I;
  /** Never set: it only carries the answer's type. */
  answer?: Answer;
}

export type Sent<I extends Inputs> = { [Part in keyof I]: z.input<I[Part]> };
export type Received<I extends Inputs> = { [Part in keyof I]: z.output<I[Part]> };

export interface List<Item> {
  items: Item[];
}

export interface Paged<Item> extends List<Item> {
  /** Send it back as `cursor` for the next page. Null on the last one. */
  nextCursor: string | null;
}

export function endpoint<I extends Inputs = object>(method: Method, path: string, inputs: I = {} as I) {
  return { answers: <Answer = void>(): Endpoint<I, Answer> => ({ method, path, inputs }) };
}
