export { GreetingHeader as StaffHomeHeader } from "@/screens/Account/GreetingHeader"
