// Generated from api/openapi.json by `npm run generate:api`.
export const API_LIMITS = {
  "AccountUpdateRequest": {
    "avatarUrl": {
      "maxLength": 500,
      "minLength": 1
    },
    "bio": {
      "maxLength": 1000
    },
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "displayName": {
      "maxLength": 50,
      "minLength": 2
    },
    "portfolio": {
      "maxItems": 24,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "roles": {
      "maxItems": 4
    },
    "skills": {
      "maxItems": 20,
      "items": {
        "maxLength": 40,
        "minLength": 1
      }
    }
  },
  "ApplicationCreateRequest": {
    "note": {
      "maxLength": 500
    },
    "role": {
      "maxLength": 40,
      "minLength": 1
    }
  },
  "ApplicationListQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "role": {
      "maxLength": 40,
      "minLength": 1
    }
  },
  "BookingCancelRequest": {
    "reason": {
      "maxLength": 500
    }
  },
  "BookingCreateRequest": {
    "expectedTotal": {
      "maximum": 36500000000000,
      "minimum": 0
    },
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "BookingListQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "BookingResponse": {
    "dayCount": {
      "maximum": 365,
      "minimum": 1
    }
  },
  "CancelRequest": {
    "reason": {
      "maxLength": 500,
      "minLength": 1
    }
  },
  "CodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "DeviceRequest": {
    "token": {
      "maxLength": 2048,
      "minLength": 1
    }
  },
  "DowntimeCreateRequest": {
    "note": {
      "maxLength": 200
    },
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "EquipmentCreateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "dailyPrice": {
      "exclusiveMinimum": 0,
      "maximum": 10000000
    },
    "deposit": {
      "maximum": 10000000,
      "minimum": 0
    },
    "description": {
      "maxLength": 3000
    },
    "name": {
      "maxLength": 80,
      "minLength": 3
    },
    "photos": {
      "maxItems": 8,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "EquipmentSearchQuery": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "priceMax": {
      "maximum": 10000000,
      "minimum": 0
    },
    "priceMin": {
      "maximum": 10000000,
      "minimum": 0
    },
    "query": {
      "maxLength": 200
    }
  },
  "EquipmentUpdateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "dailyPrice": {
      "exclusiveMinimum": 0,
      "maximum": 10000000
    },
    "deposit": {
      "maximum": 10000000,
      "minimum": 0
    },
    "description": {
      "maxLength": 3000
    },
    "name": {
      "maxLength": 80,
      "minLength": 3
    },
    "photos": {
      "maxItems": 8,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "EventCreateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "coverUrl": {
      "maxLength": 500,
      "minLength": 1
    },
    "description": {
      "maxLength": 3000
    },
    "endsAt": {
      "maximum": 4102358400000,
      "minimum": 0
    },
    "rolesWanted": {
      "maxItems": 20,
      "items": {
        "maxLength": 40,
        "minLength": 1
      }
    },
    "startsAt": {
      "maximum": 4102358400000,
      "minimum": 0
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    },
    "venue": {
      "maxLength": 120
    }
  },
  "EventSearchQuery": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "query": {
      "maxLength": 200
    }
  },
  "EventUpdateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "coverUrl": {
      "maxLength": 500,
      "minLength": 1
    },
    "description": {
      "maxLength": 3000
    },
    "endsAt": {
      "maximum": 4102358400000,
      "minimum": 0
    },
    "rolesWanted": {
      "maxItems": 20,
      "items": {
        "maxLength": 40,
        "minLength": 1
      }
    },
    "startsAt": {
      "maximum": 4102358400000,
      "minimum": 0
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    },
    "venue": {
      "maxLength": 120
    }
  },
  "IdempotencyHeaders": {
    "Idempotency-Key": {
      "maxLength": 200
    }
  },
  "MarkNotificationsReadRequest": {
    "ids": {
      "maxItems": 100
    },
    "linkPath": {
      "maxLength": 200
    }
  },
  "MessageListQuery": {
    "after": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "before": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "MessageReadRequest": {
    "sequence": {
      "maximum": 2147483647,
      "minimum": 0
    }
  },
  "MessageSendRequest": {
    "clientMessageId": {
      "maxLength": 100,
      "minLength": 1
    },
    "text": {
      "maxLength": 2000,
      "minLength": 1
    }
  },
  "ModerationReportQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "OfferAcceptRequest": {
    "expectedPrice": {
      "exclusiveMinimum": 0,
      "maximum": 10000000
    }
  },
  "OfferCreateRequest": {
    "message": {
      "maxLength": 1000
    },
    "price": {
      "exclusiveMinimum": 0,
      "maximum": 10000000
    }
  },
  "OfferListQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "OfferUpdateRequest": {
    "message": {
      "maxLength": 1000
    },
    "price": {
      "exclusiveMinimum": 0,
      "maximum": 10000000
    }
  },
  "OrderCreateRequest": {
    "budgetMax": {
      "maximum": 10000000,
      "minimum": 0
    },
    "budgetMin": {
      "maximum": 10000000,
      "minimum": 0
    },
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "description": {
      "maxLength": 3000
    },
    "photos": {
      "maxItems": 6,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    }
  },
  "OrderUpdateRequest": {
    "budgetMax": {
      "maximum": 10000000,
      "minimum": 0
    },
    "budgetMin": {
      "maximum": 10000000,
      "minimum": 0
    },
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "description": {
      "maxLength": 3000
    },
    "photos": {
      "maxItems": 6,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    }
  },
  "PageQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "PhotoMessageForm": {
    "clientMessageId": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "ReportCreateRequest": {
    "reason": {
      "maxLength": 500,
      "minLength": 1
    }
  },
  "ReviewCreateRequest": {
    "rating": {
      "maximum": 5,
      "minimum": 1
    },
    "text": {
      "maxLength": 1000
    }
  },
  "SavedSearchCreateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "priceMax": {
      "maximum": 10000000,
      "minimum": 0
    },
    "priceMin": {
      "maximum": 10000000,
      "minimum": 0
    },
    "query": {
      "maxLength": 200
    }
  },
  "ServiceCreateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "description": {
      "maxLength": 3000
    },
    "photos": {
      "maxItems": 8,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "price": {
      "maximum": 10000000,
      "minimum": 0
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    }
  },
  "ServiceUpdateRequest": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "description": {
      "maxLength": 3000
    },
    "photos": {
      "maxItems": 8,
      "items": {
        "maxLength": 500,
        "minLength": 1
      }
    },
    "price": {
      "maximum": 10000000,
      "minimum": 0
    },
    "title": {
      "maxLength": 80,
      "minLength": 3
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "SocketAuthRequest": {
    "token": {
      "maxLength": 1000
    }
  },
  "SuspensionRequest": {
    "reason": {
      "maxLength": 500,
      "minLength": 1
    }
  },
  "WorkSearchQuery": {
    "city": {
      "maxLength": 80,
      "minLength": 2
    },
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "priceMax": {
      "maximum": 10000000,
      "minimum": 0
    },
    "priceMin": {
      "maximum": 10000000,
      "minimum": 0
    },
    "query": {
      "maxLength": 200
    }
  }
} as const;
