import { type ReactElement, useState } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"

interface Question {
  /** Saves at once when there is nothing to ask, and otherwise only after a yes. */
  askThen: (questions: (string | null | false | undefined)[], save: () => unknown) => unknown
  /** Render this with the form. */
  questionSheet: ReactElement | undefined
}

/** For values that are allowed, but are more often a slip than meant. */
export function useQuestion(): Question {
  const [open, setOpen] = useState<{ message: string; save: () => unknown }>()
  return {
    askThen(questions, save) {
      const message = questions.filter(Boolean).join("\n\n")
      return message ? setOpen({ message, save }) : save()
    },
    questionSheet: open && (
      <ConfirmSheet
        open
        title="Check this first"
        message={open.message}
        confirmLabel="Yes, that is right"
        cancelLabel="No, change it"
        onConfirm={() => {
          setOpen(undefined)
          open.save()
        }}
        onClose={() => setOpen(undefined)}
      />
    ),
  }
}
