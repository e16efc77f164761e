declare module "saxen" {
  type Decode = (written: string) => string;

  interface Hooks {
    openTag(
      name: string,
      attributes: () => Record<string, string | undefined>,
      decode: Decode,
    ): void;
    closeTag(name: string): void;
    text(value: string, decode: Decode): void;
    cdata(value: string): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(xml: string): this;
    end(): void;
  }
}
