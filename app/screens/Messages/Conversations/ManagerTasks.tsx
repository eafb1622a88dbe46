import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import Flag from "lucide-react-native/icons/flag"
import UserX from "lucide-react-native/icons/user-x"

import { MenuRow } from "@/components/Common/MenuRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { useReportPagesInfiniteQuery, useUnmanagedPagesInfiniteQuery } from "@/services/api/chatApi"
import { rowsOf } from "@/utils/pages"

interface ManagerTasksProps {
  orgId: string
}

/** Leads a manager to whatever in chat needs one, and draws nothing when nothing does. */
export function ManagerTasks({ orgId }: ManagerTasksProps): ReactElement | null {
  const navigation = useNavigation()
  const args = { params: { id: orgId } }
  const hasReports = rowsOf(useReportPagesInfiniteQuery(args).currentData).length > 0
  const hasUnmanaged = rowsOf(useUnmanagedPagesInfiniteQuery(args).currentData).length > 0
  if (!hasReports && !hasUnmanaged) return null
  return (
    <RowGroup>
      {hasReports && (
        <MenuRow
          icon={Flag}
          label="Reported messages"
          onPress={() => navigation.navigate("ReportedMessages")}
        />
      )}
      {hasUnmanaged && (
        <MenuRow
          icon={UserX}
          label="Conversations with no manager"
          onPress={() => navigation.navigate("UnmanagedConversations")}
        />
      )}
    </RowGroup>
  )
}
