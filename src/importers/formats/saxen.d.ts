/** saxen ships no types. These cover the part that `xml.ts` uses. */
declare module 'saxen' {
  interface Listeners {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    text(text: string): void;
    cdata(text: string): void;
    /** A declaration, such as a DOCTYPE. */
    attention(declaration: string): void;
    /** A fault that the parser could read past. */
    warn(): void;
    error(): void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): void;
    write(piece: string): void;
    end(): void;
  }
}
