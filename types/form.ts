export type Field<Value = string> = { value: Value; error: string | undefined; onChange: (value: Value) => void };
