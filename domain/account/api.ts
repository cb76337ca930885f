import type { Me } from "@domain/account/member";
import {
  credentials,
  passwordReset,
  profileChange,
  registration,
  resetRequest,
} from "@domain/account/schemas";
import { endpoint } from "@domain/endpoint";
import { text, uuid, z } from "@domain/schema";

export interface Grant {
  accessToken: string;
  refreshToken: string;
  user: Me;
}

export const accountApi = {
  register: endpoint("POST", "/auth/register", { body: registration }).answers<Grant>(),
  signIn: endpoint("POST", "/auth/login", { body: credentials }).answers<Grant>(),
  refresh: endpoint("POST", "/auth/refresh", {
    body: z.object({ refreshToken: text(1, 200) }),
  }).answers<Grant>(),
  signOut: endpoint("POST", "/auth/logout", {
    body: z.object({ everywhere: z.boolean().default(false) }),
  }).answers(),
  forgot: endpoint("POST", "/auth/forgot", { body: resetRequest }).answers(),
  reset: endpoint("POST", "/auth/reset", { body: passwordReset }).answers<Grant>(),
  confirmEmail: endpoint("POST", "/auth/confirm-email", {
    body: z.object({ userId: uuid, proof: text(1, 100) }),
  }).answers(),
  resendConfirmation: endpoint("POST", "/me/confirmation").answers(),
  me: endpoint("GET", "/me").answers<Me>(),
  changeMe: endpoint("PATCH", "/me", { body: profileChange }).answers<Me>(),
};
