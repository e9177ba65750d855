/** A fault that whoever runs the program can mend. It is printed as one line, without a stack. */
export class OperatorError extends Error {}
