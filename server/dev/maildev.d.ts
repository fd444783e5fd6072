declare module "maildev" {
  export default class MailDev {
    constructor(options: { smtp: number; web: number; ip: string; webIp: string; silent: boolean });
    listen(): Promise<void>;
  }
}
