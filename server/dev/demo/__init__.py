"""The demo company. All people, clinics, pharmacies and brands are fictional."""
