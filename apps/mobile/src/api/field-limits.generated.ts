// Generated from openapi.json by `npm run generate:api`. Do not edit.

/** The limits that the server enforces, by schema and field. */
export const FIELD_LIMITS = {
  "CalendarSubscriptionPayload": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "ChangeEmailRequest": {
    "currentPassword": {
      "maxLength": 256
    }
  },
  "ChangePasswordRequest": {
    "currentPassword": {
      "maxLength": 256
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 256
    }
  },
  "CommentPayload": {
    "body": {
      "maxLength": 4000
    },
    "fileIds": {
      "maxItems": 10
    }
  },
  "ConfirmEmailRequest": {
    "token": {
      "maxLength": 256
    },
    "password": {
      "maxLength": 256
    }
  },
  "ContactPayload": {
    "hourlyRate": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "monthlyBudgetMinutes": {
      "minimum": 0,
      "maximum": 527040
    },
    "statementRoundingMinutes": {
      "minimum": 1,
      "maximum": 60
    },
    "statementExcludedEntryIds": {
      "maxItems": 1000
    },
    "conflictingNotes": {
      "maxItems": 10,
      "items": {
        "maxLength": 20000
      }
    },
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "phones": {
      "maxItems": 50,
      "items": {
        "maxLength": 320
      }
    },
    "emails": {
      "maxItems": 50,
      "items": {
        "maxLength": 320
      }
    },
    "organization": {
      "maxLength": 320
    },
    "notes": {
      "maxLength": 20000
    }
  },
  "ContextPayload": {
    "hourlyRate": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "monthlyBudgetMinutes": {
      "minimum": 0,
      "maximum": 527040
    },
    "statementRoundingMinutes": {
      "minimum": 1,
      "maximum": 60
    },
    "statementExcludedEntryIds": {
      "maxItems": 1000
    },
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "sortOrder": {
      "minimum": -9007199254740991,
      "maximum": 9007199254740991
    }
  },
  "DeleteAccountRequest": {
    "currentPassword": {
      "maxLength": 256
    }
  },
  "DiaryEntryPayload": {
    "conflictingNotes": {
      "maxItems": 10,
      "items": {
        "maxLength": 20000
      }
    },
    "note": {
      "maxLength": 20000
    },
    "rating": {
      "minimum": 1,
      "maximum": 3
    },
    "progressFrom": {
      "minimum": 0,
      "maximum": 100
    },
    "progressTo": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "EventPayload": {
    "conflictingNotes": {
      "maxItems": 10,
      "items": {
        "maxLength": 20000
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "location": {
      "maxLength": 500
    },
    "notes": {
      "maxLength": 20000
    },
    "recurrenceRule": {
      "maxLength": 500
    },
    "excludedOccurrenceStarts": {
      "maxItems": 5000
    },
    "reminderMinutesBefore": {
      "minimum": 0,
      "maximum": 527040
    },
    "movedDays": {
      "minimum": -1000000,
      "maximum": 1000000
    },
    "splitIds": {
      "maxItems": 10000
    }
  },
  "FilePayload": {
    "name": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "NewerFieldsRequest": {
    "rows": {
      "maxItems": 400
    }
  },
  "PushRequest": {
    "changes": {
      "maxItems": 500
    }
  },
  "Recovery": {
    "taskTitle": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "ResetPasswordRequest": {
    "token": {
      "maxLength": 256
    },
    "password": {
      "minLength": 8,
      "maxLength": 256
    }
  },
  "SeriesBase": {
    "recurrenceRule": {
      "maxLength": 500
    },
    "movedDays": {
      "minimum": -1000000,
      "maximum": 1000000
    },
    "splitIds": {
      "maxItems": 10000
    }
  },
  "SignInRequest": {
    "password": {
      "maxLength": 256
    }
  },
  "SignUpRequest": {
    "password": {
      "minLength": 8,
      "maxLength": 256
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "locale": {
      "maxLength": 64
    },
    "firstDayOfWeek": {
      "minimum": 0,
      "maximum": 6
    }
  },
  "SubscriptionRequest": {
    "url": {
      "maxLength": 2000
    },
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "TaskPayload": {
    "conflictingNotes": {
      "maxItems": 10,
      "items": {
        "maxLength": 20000
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "notes": {
      "maxLength": 20000
    },
    "priority": {
      "minimum": 1,
      "maximum": 4
    },
    "percentDone": {
      "minimum": 0,
      "maximum": 100
    },
    "sortOrder": {
      "minimum": -9007199254740991,
      "maximum": 9007199254740991
    },
    "recurrenceRule": {
      "maxLength": 500
    },
    "recentOccurrences": {
      "maxItems": 7
    },
    "estimatedMinutes": {
      "minimum": 0,
      "maximum": 527040
    },
    "reminderMinutesBefore": {
      "minimum": 0,
      "maximum": 527040
    }
  },
  "TeamNameRequest": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "UnvalidatedChange": {
    "id": {
      "maxLength": 200
    },
    "rowId": {
      "maxLength": 200
    }
  },
  "UploadForm": {
    "name": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "UserPayload": {
    "displayName": {
      "minLength": 1,
      "maxLength": 80
    },
    "locale": {
      "maxLength": 64
    },
    "firstDayOfWeek": {
      "minimum": 0,
      "maximum": 6
    },
    "defaultReminderMinutes": {
      "minimum": 0,
      "maximum": 527040
    },
    "workdayStartMinute": {
      "minimum": 0,
      "maximum": 1440
    },
    "workdayEndMinute": {
      "minimum": 0,
      "maximum": 1440
    },
    "workingDays": {
      "minItems": 1,
      "maxItems": 7,
      "items": {
        "minimum": 0,
        "maximum": 6
      }
    }
  }
};

/** The server's limits that belong to no field. */
export const SERVER_CONSTANTS = {
  "MAX_UNCONFIRMED_MINUTES": 720
};
