export const timesheets = {
  "title": "Hours",
  "entry": "Time entry",
  "edit": "Edit time entry",
  "logActivity": "Log activity",
  "fix": "Fix",
  "minutes": "{{minutes}} min",
  "onePiece": "1 piece",
  "pieces": "{{quantity}} pieces",
  "status": {
    "pending": "Pending",
    "approved": "Approved",
    "rejected": "Rejected"
  },
  "kinds": {
    "hourly": "Hourly",
    "daily": "Daily rate",
    "piecework": "Piecework"
  },
  "rates": {
    "hourly": "{{rate}} an hour",
    "daily": "{{rate}} a day",
    "piecework": "{{rate}} a piece"
  },
  "fields": {
    "date": "Date",
    "start": "Start",
    "end": "End",
    "break_min": "Break",
    "kind": "Kind",
    "quantity": "Quantity",
    "value": "Value",
    "contract_id": "Contract",
    "order_id": "Service order",
    "notes": "Notes",
    "checkin_lat": "Location"
  },
  "filters": {
    "status": "Status",
    "pending": "Pending",
    "approved": "Approved",
    "rejected": "Rejected"
  },
  "list": {
    "empty": {
      "title": "No hours logged",
      "message": "Log the first job and follow its approval here."
    },
    "onlyQueued": {
      "title": "Nothing sent yet",
      "message": "What is on this phone appears here once it is sent."
    },
    "upToDate": {
      "title": "Approvals up to date",
      "message": "New entries from the team appear here."
    }
  },
  "totals": {
    "filtered": "Filtered total",
    "approved": "approved",
    "pending": "pending",
    "paid": "paid"
  },
  "queue": {
    "title": "On this phone",
    "states": {
      "queued": "Queued",
      "sending": "Sending",
      "failed": "Not sent"
    },
    "discardTitle": "Discard this entry?",
    "discardMessage": "It was not sent, and will be erased from this phone.",
    "discarded": "Entry discarded"
  },
  "review": {
    "approve": "Approve",
    "reject": "Reject",
    "selectUnflagged": "Select unflagged",
    "clearSelection": "Clear selection",
    "selectEntry": "Select {{name}}, {{range}}",
    "allFlagged": "Every pending entry has a flag. Check them one by one.",
    "selected_one": "{{count}} selected",
    "selected_other": "{{count}} selected",
    "approveDone_one": "Entry approved",
    "approveDone_other": "{{count}} entries approved",
    "rejectDone_one": "Entry rejected",
    "rejectDone_other": "{{count}} entries rejected",
    "partial_one": "{{done}}. One was left out: {{reason}}",
    "partial_other": "{{done}}. {{count}} were left out: {{reason}}",
    "rejectTitle_one": "Reject entry",
    "rejectTitle_other": "Reject {{count}} entries",
    "reason": "Reason",
    "reasonHint": "The person sees the reason, and can fix and resubmit.",
    "confirmReject": "Confirm rejection",
    "reasons": {
      "wrongTime": "Wrong times",
      "wrongContract": "Wrong contract",
      "duplicate": "Duplicate",
      "missingDetails": "Details missing"
    }
  },
  "flags": {
    "far_checkin": {
      "label": "{{distance}} from the site",
      "detail": "Logged over 500 m from the order’s or shift’s location."
    },
    "future_date": {
      "label": "Future date",
      "detail": "This day has not come yet."
    },
    "short_daily": {
      "label": "Daily rate under 6 h",
      "detail": "The daily rate was chosen for a short period."
    },
    "daily_with_other_entries": {
      "label": "Daily rate plus others",
      "detail": "Another entry is paid on the same day."
    },
    "hourly_full_day": {
      "label": "Full day by the hour",
      "detail": "6 h or more by the hour, for someone with a daily rate."
    },
    "zero_value": {
      "label": "Zero value",
      "detail": "Check this person’s rates, or the contract’s."
    },
    "over_budget": {
      "label": "Over budget",
      "detail": "With it, the contract exceeds its budget."
    },
    "long_day": {
      "label": "Over 10 h in the day",
      "detail": "Above the overtime limit (CLT, art. 59)."
    },
    "short_rest": {
      "label": "Under 11 h of rest",
      "detail": "Too soon after the previous workday (CLT, art. 66)."
    },
    "missing_break": {
      "label": "No 1 h break",
      "detail": "Over 6 h without the minimum break (CLT, art. 71)."
    }
  },
  "form": {
    "otherDate": "Other date",
    "endsNextDay": "Ends the next day",
    "endsNextDayHint": "At {{time}} on {{day}}",
    "breaks": {
      "none": "None",
      "halfHour": "30 min",
      "hour": "1 h",
      "custom": "Other"
    },
    "breakMinutes": "Break minutes",
    "automatic": "Automatic",
    "automaticDaily": "From 6 h the daily rate applies. You can change it.",
    "kindOnSave": "With no choice, the kind is set on saving.",
    "chosenKind": "The value is worked out on saving.",
    "missingRate": {
      "hourly": "No hourly rate is set yet.",
      "daily": "No daily rate is set yet.",
      "piecework": "Choose a contract that has a piece rate."
    },
    "linked": "Linked",
    "notesPlaceholder": "What was done?",
    "checkTimes": "Check the times",
    "workedTime": "Time worked",
    "sent": "Entry saved",
    "queued": "Saved on this phone. It is sent automatically."
  },
  "validation": {
    "endBeforeStart": "The end must be after the start, or on the next day.",
    "breakTooLong": "The break must be shorter than the time worked.",
    "tooLong": "An entry can have at most 16 hours.",
    "contractRequired": "Piecework needs a contract."
  },
  "checkIn": {
    "recorded": "Location recorded",
    "missing": "Location not recorded",
    "locating": "Getting your location",
    "capture": "Record",
    "remove": "Remove",
    "settings": "Settings",
    "hints": {
      "granted": "It goes with this entry.",
      "locating": "You can save without waiting.",
      "none": "Optional. It shows where you are.",
      "denied": "No permission. You can still save.",
      "blocked": "Allow it in Settings, or save anyway.",
      "unavailable": "No GPS signal. You can still save."
    }
  },
  "detail": {
    "time": "Times",
    "worked": "Worked",
    "imported": "imported from a spreadsheet",
    "flags": "Worth a look",
    "rejectedBecause": "Reason for rejection: {{reason}}",
    "locked": "It can change only if an admin reopens it.",
    "settled": "It is part of a payment or a bill, so it cannot be reopened.",
    "repeat": "Repeat today",
    "resubmit": "Resubmit",
    "resubmitted": "Entry resubmitted"
  },
  "delete": {
    "title": "Delete this entry?",
    "message": "Its hours and value stop counting. This cannot be undone.",
    "done": "Entry deleted"
  },
  "reopen": {
    "action": "Reopen",
    "title": "Reopen this entry?",
    "message": "It becomes pending again, can be edited, and needs a new approval.",
    "done": "Entry reopened"
  },
  "history": {
    "title": "History",
    "fieldChanged": "{{field}}: changed",
    "actions": {
      "created": "Logged",
      "updated": "Edited",
      "repriced": "Value recalculated",
      "approved": "Approved",
      "rejected": "Rejected",
      "resubmitted": "Resubmitted",
      "reopened": "Reopened"
    }
  },
  "weekSheet": {
    "title": "Week sheet",
    "total": "Team total",
    "missing": "Missing",
    "filters": {
      "all": "Everyone",
      "pending": "To approve",
      "missing": "Missing days"
    },
    "empty": {
      "title": "Nobody this week",
      "message": "Invite providers in People to follow their hours."
    },
    "noMatch": {
      "title": "Nobody in this state",
      "message": "Choose another filter or another week."
    }
  },
  "home": {
    "review": "Review",
    "seeHours": "See hours",
    "nothingPending": "No entry is waiting for you",
    "toApprove": "{{count}} to approve",
    "flagged_one": "{{count}} needs a look",
    "flagged_other": "{{count}} need a look",
    "rejected_one": "{{count}} entry rejected",
    "rejected_other": "{{count}} entries rejected",
    "rejectedHint": "Fix and resubmit to be paid"
  }
};
