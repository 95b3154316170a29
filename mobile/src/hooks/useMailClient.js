import { createContext, use } from "react";

export const MailClientContext = createContext(null);

export const useMailClient = () => use(MailClientContext);
