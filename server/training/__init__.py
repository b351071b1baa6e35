"""Trains the Arabic line recognizer on rendered text."""
