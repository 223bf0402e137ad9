import { object } from "yup";

import { useAssignSeat } from "../../hooks/plans/useSeats";
import { emailSchema } from "../../utils/auth/authSchemas";
import { EmailField } from "../auth/EmailField";
import { FormSheet } from "../ui/FormSheet";

const SEAT_SCHEMA = object({ email: emailSchema });
const ERROR_MESSAGES = {
  seat_already_assigned: "That person already has one of your seats.",
  no_free_seat: "All of your seats are in use. Add a seat, or take one back first.",
};

/** Gives a free seat to an email address, or reassigns `seat`. */
export function SeatSheet({ seat, isOpen, onClose }) {
  const { mutateAsync: assignSeat } = useAssignSeat(seat);
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={seat ? "Reassign seat" : "Assign a seat"}
      subject="this address"
      initialValues={{ email: "" }}
      validationSchema={SEAT_SCHEMA}
      submitLabel="Give seat"
      errorMessages={ERROR_MESSAGES}
      onSubmit={assignSeat}
    >
      <EmailField
        autoComplete="off"
        shouldSubmitOnReturn
        hint={seat ? `${seat.email} loses the seat and keeps their photos.` : "They don’t need an account yet."}
      />
    </FormSheet>
  );
}
