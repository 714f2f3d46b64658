/** A piece of system UI that waits for the user: a permission alert, a picker, the scan sheet. */
export class Prompt<Answer, Request = void> {
    shownCount = 0;
    private readonly queue: (Answer | Promise<Answer> | Error)[] = [];

    /** `respond` answers whenever the queue is empty. */
    constructor(public respond: (request: Request) => Answer | Promise<Answer>) {}

    /** A promise keeps the prompt open until it settles, and an error makes it reject. */
    enqueue(...answers: (Answer | Promise<Answer> | Error)[]): void {
        this.queue.push(...answers);
    }

    async show(request: Request): Promise<Answer> {
        this.shownCount += 1;
        const answer = this.queue.shift();
        if (answer instanceof Error) {
            throw answer;
        }
        return answer === undefined ? this.respond(request) : answer;
    }
}
