import { type Obstacle, OBSTACLE_MESSAGES } from "@core/rules/shifts"

import { conflict, type Refusal } from "../../refusal"

// The steps that fill and free a shift's places. Each runs under that shift's lock.

export function blocked(obstacle: Obstacle): Refusal {
  return conflict(obstacle, OBSTACLE_MESSAGES[obstacle])
}
