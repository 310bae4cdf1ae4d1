import { formatLength } from "../../../domain/measurement/describeMeasurement";
import { MAX_FIX_COUNT } from "../../../domain/measurement/measureWalk";
import { convertLength } from "../../../domain/measurement/unitConversion";
import { formatCount } from "../../../utils/text";

const MAX_UNSTATED_GAP_M = 10;
const MIN_LOOP_FIX_COUNT = 15;
const BACK_AT_START_M = 3;

const createHint = (icon, message) => ({ tone: "blue", icon, message });
const createWarning = (title, message, options) => ({ tone: "amber", icon: "warning", title, message, ...options });
const createRefusal = (title, message) => ({ tone: "red", icon: "alert-circle", title, message });

const REFUSALS = {
  insufficientFixCount: createRefusal(
    "Too few points",
    "An area needs at least three. Resume and walk the whole edge.",
  ),
  zeroArea: createRefusal("This outline is flat", "It encloses no area. Resume and walk all the way around."),
  selfIntersecting: createRefusal(
    "The outline crosses itself",
    "Start over and walk the edge once, in one direction, without cutting across.",
  ),
};

const SIGNAL_WARNINGS = {
  poor: createWarning("Waiting for better signal", "Step clear of trees and walls. Nothing is recorded until then.", {
    hasTypedEntryAction: true,
  }),
  lost: createWarning("No GPS position", "Move under open sky and keep this screen open.", {
    hasTypedEntryAction: true,
  }),
};

export function formatMeters(lengthM, unitSystem) {
  return formatLength(convertLength(lengthM, "metric", unitSystem).round(), unitSystem);
}

function listReviewNotices({ fixes, walk }, unitSystem) {
  if (walk.errorCode) return [REFUSALS[walk.errorCode]];
  const warnings = [
    fixes.length >= MAX_FIX_COUNT &&
      createWarning(
        "This walk is full",
        `It holds ${formatCount(MAX_FIX_COUNT, "point")}. Walk the rest as another area.`,
      ),
    walk.gapM > MAX_UNSTATED_GAP_M &&
      createWarning(
        `You stopped ${formatMeters(walk.gapM, unitSystem)} from the start`,
        "The dashed line closes the gap. Resume to walk the rest.",
      ),
    walk.plusMinusSqM > walk.areaSqM &&
      createWarning("A tape will do better here", "The ± band is larger than the area. You can still save it.", {
        hasTypedEntryAction: true,
      }),
  ].filter(Boolean);
  return warnings.length > 0 ? warnings : [{ tone: "green", icon: "checkmark-circle", message: "Ready to save." }];
}

function getLiveNotice({ phase, signal, walk }) {
  if (phase === "interrupted") {
    return createWarning("Walk interrupted", "Your points are safe. Go back to where the line ends, then resume.");
  }
  if (phase === "paused") return createHint("pause", "Paused. Resume from where the line ends.");
  if (SIGNAL_WARNINGS[signal]) return SIGNAL_WARNINGS[signal];
  if (phase === "ready") return createHint("flag", "Stand on the edge, then tap Start.");
  if (signal === "searching") return createHint("locate", "Finding your position. Stay where you are.");
  const isBackAtStart = walk.fixCount >= MIN_LOOP_FIX_COUNT && !walk.errorCode && walk.gapM <= BACK_AT_START_M;
  return isBackAtStart
    ? { tone: "green", icon: "checkmark-circle", message: "You are back at the start. Tap Stop." }
    : createHint("footsteps", "Keep walking to where you started.");
}

/** The next step, or what is wrong, for the state of a walk session, as props of Notice. */
export function listWalkNotices(state, unitSystem) {
  return state.phase === "stopped" ? listReviewNotices(state, unitSystem) : [getLiveNotice(state)];
}
