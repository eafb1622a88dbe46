import { type ReactElement, type ReactNode, useState } from "react"
import Pencil from "lucide-react-native/icons/pencil"

import { IconButton } from "@/components/Common/IconButton"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { HistoryList } from "@/screens/History/HistoryList"
import { useMemberSummaryQuery, useReadMemberQuery } from "@/services/api/membersApi"
import { useMembership } from "@/services/hooks/useMembership"

import { MemberAccess } from "./MemberAccess"
import { MemberAvailability } from "./MemberAvailability"
import { MemberCard } from "./MemberCard"
import { MemberDetailsSheet } from "./MemberDetailsSheet"
import { MemberJobRoles } from "./MemberJobRoles"
import { MemberWork } from "./MemberWork"

interface MemberPanelProps {
  userId: string
  /** Draws whatever asks before unsaved job roles are left behind. */
  guard: (unsaved: boolean) => ReactNode
  onOpenShift: (shiftId: string) => void
  /** Without it, worked hours open their shift. */
  onOpenTimesheet?: (timesheetId: string) => void
  onOpenTeam: () => void
  /** Absent in the web app, which has no conversations. */
  onMessage?: () => void
}

/** A person's page, for the app's screen and the web app's drawer. */
export function MemberPanel({
  userId,
  guard,
  onOpenTeam,
  onMessage,
  ...links
}: MemberPanelProps): ReactElement {
  const params = { id: useMembership().orgId, userId }
  const query = useReadMemberQuery({ params })
  const summary = useMemberSummaryQuery({ params })
  const [editing, setEditing] = useState(false)
  const edit = (): void => setEditing(true)
  return (
    <Page
      onRefresh={query.refetch}
      action={
        query.currentData && (
          <IconButton
            icon={Pencil}
            colour="onBar"
            label="Edit name and payroll ID"
            onPress={edit}
          />
        )
      }
    >
      <QueryView query={query}>
        {(member) => (
          <>
            <MemberCard member={member} onEdit={edit} onMessage={onMessage} />
            <MemberJobRoles member={member} summary={summary.currentData} guard={guard} />
            <QueryView query={summary}>
              {(figures) => (
                <>
                  <MemberWork member={member} summary={figures} {...links} />
                  {member.active && <MemberAvailability availability={figures.availability} />}
                </>
              )}
            </QueryView>
            <MemberAccess
              member={member}
              comingShifts={summary.currentData?.comingShifts ?? 0}
              onOpenTeam={onOpenTeam}
            />
            <HistoryList subject="member" id={userId} />
            {editing && <MemberDetailsSheet member={member} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryView>
    </Page>
  )
}
